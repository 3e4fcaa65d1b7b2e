// Browsers have all of Intl that Pora uses.
export {};
