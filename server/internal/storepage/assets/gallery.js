// The thumbnails are fragment links, which work without this script. It keeps them from scrolling
// the page and adding history entries, and marks the current photo.
const photoStrip = /** @type {HTMLElement} */ (document.querySelector('.gallery-photos'));
const thumbnails = document.querySelectorAll('.gallery-thumbnails a');

function markCurrentThumbnail() {
  const currentIndex = Math.round(photoStrip.scrollLeft / photoStrip.clientWidth);
  thumbnails.forEach((thumbnail, index) => {
    thumbnail.setAttribute('aria-current', String(index === currentIndex));
  });
}

thumbnails.forEach((thumbnail, index) => {
  thumbnail.addEventListener('click', (event) => {
    event.preventDefault();
    photoStrip.scrollTo({ left: index * photoStrip.clientWidth });
  });
});
photoStrip.addEventListener('scroll', markCurrentThumbnail, { passive: true });
markCurrentThumbnail();
