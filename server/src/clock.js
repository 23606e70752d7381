/** @typedef {{ getNow: () => Date }} Clock */

/** @type {Clock} */
export const systemClock = { getNow: () => new Date() };
