// A phone has no page around the app.
export {};
