import { spawn } from 'node:child_process';

export type GitOptions = {
  cwd: string;
  input?: string;
  /** Set for a command that uses the network. */
  network?: { patienceSeconds: number; onProgress: (output: string) => void };
};

const SETTINGS = [
  'credential.helper=',
  'core.autocrlf=false',
  'core.longpaths=true',
  'gc.auto=0',
  'maintenance.auto=false',
  // Only a pack that is kept whole reports its progress to a pipe.
  'fetch.unpackLimit=1',
];

/** Runs git without prompts. Resolves to its output, or rejects with its reason in one line. */
export function runGit(args: string[], { cwd, input, network }: GitOptions): Promise<string> {
  return new Promise((resolve, reject) => {
    const git = spawn('git', [...SETTINGS.flatMap((setting) => ['-c', setting]), ...args], {
      cwd,
      env: {
        ...process.env,
        // Inside a git hook these would point at the project's own repository.
        GIT_DIR: undefined,
        GIT_WORK_TREE: undefined,
        GIT_INDEX_FILE: undefined,
        LC_ALL: 'C',
        GIT_TERMINAL_PROMPT: '0',
        GIT_ASKPASS: '',
        GIT_LITERAL_PATHSPECS: '1',
        GIT_HTTP_LOW_SPEED_LIMIT: '1',
        GIT_HTTP_LOW_SPEED_TIME: network && String(network.patienceSeconds),
      },
    });

    // Git's low-speed limit ends a transfer that stalls, but not a connection that never opens.
    const unanswered =
      network &&
      setTimeout(() => {
        reject(new Error(`no answer within ${network.patienceSeconds} s`));
        git.kill();
        git.stdout.destroy();
        git.stderr.destroy();
      }, network.patienceSeconds * 1000);

    let output = '';
    let messages = '';
    git.stdout.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
    git.stderr.setEncoding('utf8').on('data', (chunk: string) => {
      clearTimeout(unanswered);
      messages += chunk;
      network?.onProgress(chunk);
    });
    git.on('error', (cause) => reject(new Error(`git could not be run: ${cause.message}`)));
    git.on('close', (status) => {
      clearTimeout(unanswered);
      if (status === 0) resolve(output);
      else reject(new Error(/(?:fatal|error): (.+)/.exec(messages)?.[1] ?? 'git was stopped'));
    });
    // A git that fails early closes its input; its exit status says why.
    git.stdin.on('error', () => {}).end(input);
  });
}
