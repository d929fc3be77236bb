/** Prints each problem and fails the process when there is one. */
export function reportProblems(problems: string[]): void {
  problems.forEach(problem => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
}
