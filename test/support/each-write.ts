/** Runs a scenario with a fault at its first write, then its second, until it says that none struck. */
export async function atEachWrite(scenario: (nth: number) => Promise<boolean>) {
  let nth = 1;
  try {
    while (await scenario(nth)) nth++;
  } catch (cause) {
    throw new Error(`With the fault at write ${nth}`, { cause });
  }
  if (nth === 1) throw new Error('The scenario wrote nothing');
}
