/** Numbers `count` rooms from 1, and skips the names that exist. */
export function createBenchNames(prefix: string, count: number, existingNames: string[]): string[] {
  const names: string[] = [];
  for (let number = 1; names.length < count; number++) {
    const name = `${prefix} ${number}`;
    if (!existingNames.includes(name)) names.push(name);
  }
  return names;
}
