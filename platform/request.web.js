// Wrapped, because a browser's fetch throws when it is called as another object's method.
export default (url, init) => fetch(url, init);
