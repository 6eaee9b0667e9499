import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '@/types/routes';

/** A section's id has slashes, which one parameter can only hold encoded. */
export const ADDRESSES: LinkingOptions<StackParams> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: 'day/:date?', Library: 'library' } },
      Contents: 'library/:bookId',
      Reader: 'read/:sectionId',
      DisplaySettings: 'settings/display',
      NotFound: '*',
    },
  },
  getStateFromPath: (path, options) =>
    getStateFromPath(
      path
        .replace(/^\/?(?=\?|$)/, '/day')
        .replace(
          /^\/?read\/([^?]+)/,
          (_, id: string) => `/read/${id.replace(/\/$/, '').replaceAll('/', '%2F')}`,
        ),
      options,
    ),
  getPathFromState: (state, options) =>
    getPathFromState(state, options)
      .replace(/^\/day\/?$/, '/')
      .replaceAll('%2F', '/'),
};
