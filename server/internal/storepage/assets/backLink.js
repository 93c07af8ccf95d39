// Going back in the history keeps the listing's search, page and scroll position, which the link's
// address does not hold.
const backLink = /** @type {HTMLAnchorElement} */ (document.querySelector('.back-link'));
const [referrerAddress] = document.referrer.split('?');

// A product opened in a new tab has a referrer, but no history entry to return to.
if (history.state === null) {
  const isFromListing = referrerAddress === backLink.origin + backLink.pathname;
  history.replaceState({ followsListing: isFromListing && history.length > 1 }, '');
}

backLink.addEventListener('click', (event) => {
  const opensNewTab = event.ctrlKey || event.metaKey || event.shiftKey;
  if (opensNewTab || !history.state?.followsListing) return;
  event.preventDefault();
  history.back();
});
