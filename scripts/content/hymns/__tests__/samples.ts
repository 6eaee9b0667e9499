export const RIVER =
  'يجري النهر في الصباح بين الحقول الواسعة إلى أن يصل عند المساء إلى البحر الكبير الهادئ';
export const RIVER_RETYPED =
  'يَجْري النهر فى الصباح بين الحقول الواسعه الى ان يصل عندالمساء الى البحر الكبير الهادي';
export const STREET = 'في آخر الشارع شجرة قديمة يجلس تحتها الأولاد بعد رجوعهم من المدرسة كل يوم';

export function page(title: string, body: string, head = ''): string {
  return `<html><head><title>${title}</title>${head}</head><body><div class="hymn">${body}</div></body></html>`;
}
