// What is wrong with a screen's layout, as lists of the elements at fault.
const LEAST_TARGET = 48;

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link']
  .map((role) => `[role=${role}]`)
  .concat('a[href], button, input, textarea, select')
  .join();

/** A link inside a sentence is as tall as its line; WCAG exempts it, and each has a full row under "Sources". */
export const smallTargets = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const isFine = Math.round(Math.min(width, height)) >= least || getComputedStyle(control).display === 'inline';
          return isFine ? [] : `${control.ariaLabel ?? control.textContent}: ${width} x ${height}`;
        }),
      LEAST_TARGET,
    );

/** Only a map, or a strip that scrolls sideways, may hold something past the screen's edge. */
export const sidewaysOverflow = (page) =>
  page.evaluate(() => {
    const slides = (element) =>
      Boolean(element) &&
      (element.dataset.testid === 'map' ||
        (getComputedStyle(element).overflowX === 'auto' && getComputedStyle(element).overflowY === 'hidden') ||
        slides(element.parentElement));
    return [...document.querySelectorAll('body *')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const isOutside = width > 0 && (left < -1 || right > document.documentElement.clientWidth + 1);
        return isOutside && element.checkVisibility({ visibilityProperty: true }) && !slides(element.parentElement);
      })
      .map(({ outerHTML }) => outerHTML.slice(0, 160));
  });
