/** Gives a function that lists the texts of those of `elements` that have been drawn again since. */
export async function watchRedraws(elements) {
  const watcher = await elements.page().evaluateHandle(() => ({
    drawn: new Set(),
    texts: new Set(),
    // React hands an element new props each time that it draws it.
    propsOf: (element) => element[Object.keys(element).find((key) => /^__reactProps/.test(key))],
  }));
  await elements.evaluateAll((all, { drawn, texts, propsOf }) => {
    if (!all.some(propsOf)) throw new Error('There is nothing to watch');
    for (const element of all) {
      drawn.add(propsOf(element));
      texts.add(element.textContent);
    }
  }, watcher);

  return () =>
    elements.evaluateAll(
      (all, { drawn, texts, propsOf }) =>
        all
          .filter((element) => texts.has(element.textContent) && !drawn.has(propsOf(element)))
          .map(({ textContent }) => textContent),
      watcher,
    );
}
