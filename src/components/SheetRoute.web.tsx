/** In a browser only a modal keeps the keyboard focus inside the sheet and closes on Escape. */
export { SheetModal as SheetRoute } from './Sheet';
