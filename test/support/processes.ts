import { execFileSync } from 'node:child_process';

interface LiveProcess {
  pid: number;
  parent: number;
  megabytes: number;
  command: string;
}

export function liveProcesses(): LiveProcess[] {
  const rows = execFileSync('ps', ['-Awwo', 'stat=,pid=,ppid=,rss=,args='], { encoding: 'utf8' }).trim().split('\n');
  return rows
    .filter((row) => !row.startsWith('Z'))
    .map((row) => row.trim().split(/\s+/))
    .map(([, pid, parent, kilobytes, ...command]) => ({
      pid: Number(pid),
      parent: Number(parent),
      megabytes: (Number(kilobytes) * 1024) / 1e6,
      command: command.join(' '),
    }));
}

export function descendantsOf(pid: number, all = liveProcesses()): LiveProcess[] {
  return all.filter(({ parent }) => parent === pid).flatMap((child) => [child, ...descendantsOf(child.pid, all)]);
}
