/** The key of the document called `name`. */
export const findDocumentKey = (storage, name) =>
  Array.from(storage.values).find(([, text]) => text.includes(`"value":{"${name}":`))[0];

/** The key of the page that has `rowCount` matches. */
export const findPageKey = (storage, rowCount) =>
  Array.from(storage.values).find(([, text]) => text.includes(`"rowCount":${rowCount},`))[0];

export const editValue = (storage, key, editText) =>
  storage.values.set(key, editText(storage.values.get(key)));

export const truncateValue = (storage, key) => editValue(storage, key, (text) => text.slice(0, 20));

export const flipBit = (text, position, bit) => {
  const index = position % text.length;
  return (
    text.slice(0, index) +
    String.fromCharCode(text.charCodeAt(index) ^ (1 << bit)) +
    text.slice(index + 1)
  );
};
