// Asks again until `check` gives something true, and gives that.
export const waitFor = async (check, what = String(check), ms = 60000) => {
  const deadline = performance.now() + ms;
  for (;;) {
    const result = await check();
    if (result) {
      return result;
    }
    if (performance.now() > deadline) {
      throw new Error(`Gave up waiting for ${what}`);
    }
    await new Promise(resolve => setTimeout(resolve, 20));
  }
};
