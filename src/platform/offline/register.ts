// A phone has the whole app installed. See register.web.ts for the browser.
export {};
