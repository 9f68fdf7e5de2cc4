/** Returns an `act` function that presses the named buttons in order. */
export function pressButtons(...names) {
  return async (page) => {
    for (const name of names) {
      await page.getByRole('button', { name, exact: true }).last().click();
    }
  };
}
