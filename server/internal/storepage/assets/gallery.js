// The thumbnails are fragment links, which work without this script. It keeps them from scrolling
// the page and adding history entries, and marks the current photo.
const product = /** @type {HTMLElement} */ (document.querySelector('.product'));
const photoStrip = /** @type {HTMLElement} */ (document.querySelector('.gallery-photos'));
const cover = /** @type {HTMLImageElement} */ (photoStrip.querySelector('img'));
const thumbnails = document.querySelectorAll('.gallery-thumbnails a');

/** @type {(currentIndex: number) => void} */
function markThumbnail(currentIndex) {
  thumbnails.forEach((thumbnail, index) => {
    thumbnail.setAttribute('aria-current', String(index === currentIndex));
  });
}

function showAllPhotos() {
  product.classList.remove('is-loading');
}

thumbnails.forEach((thumbnail, index) => {
  thumbnail.addEventListener('click', (event) => {
    event.preventDefault();
    showAllPhotos();
    photoStrip.scrollTo({ left: index * photoStrip.clientWidth });
  });
});
photoStrip.addEventListener('scroll', () => {
  markThumbnail(Math.round(photoStrip.scrollLeft / photoStrip.clientWidth));
});
// Reading scrollLeft here would force a layout. A restored position fires a scroll event.
markThumbnail(0);
cover.decode().then(showAllPhotos, showAllPhotos);
