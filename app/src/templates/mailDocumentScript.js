import { HTML_ATTRIBUTES } from '@intray/rules/incomingMail/htmlAttributes.js';
import colors from '../theme/colors.json';

/**
 * Runs inside the page of `renderMailDocument`. It posts `{height}` after each layout, and `{url}`
 * when a link is tapped. It is a string because Hermes keeps no source text for functions.
 */
export const MAIL_DOCUMENT_SCRIPT = `(() => {
  // Content that would need a smaller scale scrolls sideways.
  const MIN_SCALE = 0.5;
  const MIN_READABLE_BRIGHTNESS = 160;
  const MAX_GRAY_CHANNEL_SPREAD = 40;

  const options = JSON.parse(document.body.dataset.options);
  const frame = document.querySelector('mail-frame');
  const content = document.querySelector('mail-content');
  const findElements = (selector) => [...content.querySelectorAll(selector)];
  const setStyle = (element, name, value) => element.style.setProperty(name, value, 'important');
  const postMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  let fittedWidth = 0;

  if (!options.showsHistory) findElements('[${HTML_ATTRIBUTES.quoted}]').forEach(removeQuote);
  findElements('img').forEach(loadImage);
  if (options.isDark) listDarkStyles(content).forEach((style) => setStyle(...style));
  document.addEventListener('click', handleClick);
  document.addEventListener('load', fitContent, true);
  new ResizeObserver(() => {
    if (frame.clientWidth !== fittedWidth) setTimeout(fitContent);
  }).observe(frame);
  fitContent();

  function removeQuote(element) {
    const range = document.createRange();
    range.selectNode(element);
    if (element.getAttribute('${HTML_ATTRIBUTES.quoted}') === 'to-end') {
      range.setEnd(content, content.childNodes.length);
    }
    range.deleteContents();
  }

  function loadImage(image) {
    const url =
      options.imageUrlsByFileId[image.getAttribute('${HTML_ATTRIBUTES.fileId}')] ||
      (options.showsRemoteImages && image.getAttribute('${HTML_ATTRIBUTES.remoteUrl}'));
    if (url) image.src = url;
    else image.replaceWith(image.alt);
  }

  function handleClick(event) {
    const link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    postMessage({ url: link.href });
  }

  // An area with its own background keeps its colors. Text on the app's dark card is lightened.
  function listDarkStyles(element) {
    const { color, backgroundColor, backgroundImage } = getComputedStyle(element);
    const [, , , opacity = 1] = parseColor(backgroundColor);
    if (opacity > 0.5 || backgroundImage !== 'none') return [[element, 'color', color]];
    if (element.localName === 'img') return [[element, 'background', '${colors.light.card}']];
    const childStyles = [...element.children].flatMap(listDarkStyles);
    return [[element, 'color', lightenColor(color)], ...childStyles];
  }

  function lightenColor(color) {
    const channels = parseColor(color).slice(0, 3);
    const [red, green, blue] = channels;
    if (0.3 * red + 0.59 * green + 0.11 * blue >= MIN_READABLE_BRIGHTNESS) return color;
    const isGray = Math.max(...channels) - Math.min(...channels) <= MAX_GRAY_CHANNEL_SPREAD;
    const lightenChannel = (value) => (isGray ? 255 - green * 0.6 : 150 + value * 0.4);
    return 'rgb(' + channels.map(lightenChannel).join() + ')';
  }

  function parseColor(color) {
    return color.match(/[0-9.]+/g).map(Number);
  }

  function fitContent() {
    fittedWidth = frame.clientWidth;
    if (fittedWidth === 0) return;
    const layoutWidth = Math.floor(fittedWidth / options.fontScale);
    setStyle(content, 'width', layoutWidth + 'px');
    findElements('*').filter((element) => element.offsetWidth > layoutWidth).forEach(makeFluid);
    findElements('img').filter(isOverflowing).forEach(makeFluid);
    findElements('table').filter(isWideDataTable).forEach(makeScrollable);
    const contentWidth = Math.min(content.scrollWidth, layoutWidth / MIN_SCALE);
    const scale = fittedWidth / contentWidth;
    setStyle(content, 'width', contentWidth + 'px');
    setStyle(content, 'transform', 'scale(' + scale + ')');
    const height = Math.ceil(content.scrollHeight * scale);
    setStyle(frame, 'height', height + 'px');
    postMessage({ height });
  }

  function isOverflowing(element) {
    return element.getBoundingClientRect().right > content.getBoundingClientRect().right;
  }

  function isWideDataTable(table) {
    const isData = table.querySelector('td + td') && !table.querySelector('table, img');
    return isData && table.offsetWidth > content.offsetWidth && !table.closest('mail-table');
  }

  // The table scrolls by itself, so that the text around it keeps its size.
  function makeScrollable(table) {
    const scroller = document.createElement('mail-table');
    table.replaceWith(scroller);
    scroller.append(table);
  }

  // The element keeps its designed width as a maximum, for when the screen is rotated.
  function makeFluid(element) {
    setStyle(element, 'max-width', element.offsetWidth + 'px');
    setStyle(element, 'min-width', '0');
    setStyle(element, 'width', '100%');
    setStyle(element, 'box-sizing', 'border-box');
    if (element.localName === 'img') setStyle(element, 'height', 'auto');
  }
})();`;
