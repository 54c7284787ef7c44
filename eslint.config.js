const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

// Each layer, with the layers that it may import.
const ALLOWED_IMPORTS = {
  "index.tsx": ["Root.tsx", "device"],
  "Root.tsx": ["app", "views", "store", "components", "i18n", "models"],
  app: ["views", "components", "i18n"],
  views: ["components", "store", "stats", "transfer", "i18n", "models", "utils", "assets"],
  components: ["assets", "utils"],
  store: ["stats", "models", "utils"],
  stats: ["models", "utils"],
  transfer: ["i18n", "models", "utils"],
  device: ["models"],
  i18n: ["utils"],
  models: ["utils"],
  utils: [],
};
const SOURCE_LAYERS = Object.keys(ALLOWED_IMPORTS);
const ALL_LAYERS = [...SOURCE_LAYERS, "assets", "plugins", "dev", "test", "tools"];

const zones = SOURCE_LAYERS.map((target) => ({
  target,
  from: ALL_LAYERS.filter((layer) => layer !== target && !ALLOWED_IMPORTS[target].includes(layer)),
}));

// Directions within a layer.
zones.push(
  { target: "views/common", from: "views", except: ["./common"] },
  { target: "components/theme", from: "components", except: ["./theme"] },
  {
    target: ["models/entities", "models/rules", "models/history"],
    from: ["models/drafts", "models/services"],
  },
);

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "groupBy" },
  { object: "crypto" },
  ...["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat"].map((property) => ({
    object: "Intl",
    property,
  })),
].map((restriction) => ({ ...restriction, message: "Hermes does not implement this." }));

const UNGUARDED_CONTROLS = ["react-native", "react-native-gesture-handler"].map((name) => ({
  name,
  importNames: [
    "Pressable",
    "Button",
    "BaseButton",
    "RectButton",
    "BorderlessButton",
    "TouchableOpacity",
    "TouchableHighlight",
    "TouchableWithoutFeedback",
  ],
  message: "Use Touchable or GestureButton, which guard against double taps.",
}));

const BROWSER_MESSAGE = "Browser code belongs in dev/.";
const BROWSER_GLOBALS = [
  "window",
  "document",
  "navigator",
  "location",
  "localStorage",
  "indexedDB",
  "HTMLElement",
  "Worker",
].map((name) => ({ name, message: BROWSER_MESSAGE }));
const BROWSER_SYNTAX = [
  "Literal[value='web']",
  "Literal[value=/^react-(dom|native-web)/]",
  "JSXAttribute[name.name=/^(tabIndex|inert|dataSet|onClick|aria-(level|controls|pressed))$/]",
  "Property[key.name=/^(web|inert|base64|cursor|userSelect|outline[A-Z].*)$/]",
].map((selector) => ({ selector, message: BROWSER_MESSAGE }));

// A browser ignores such a space, so no test in Chromium would show it.
const SPACE_OUTSIDE_TEXT = {
  selector:
    ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal[value=' ']",
  message: "React Native rejects a string outside a text component.",
};

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"] },
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: SOURCE_LAYERS.map((layer) => (layer.endsWith(".tsx") ? layer : `${layer}/**`)),
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-imports": ["error", { paths: UNGUARDED_CONTROLS }],
      "no-restricted-globals": ["error", ...BROWSER_GLOBALS],
      "no-restricted-syntax": ["error", ...BROWSER_SYNTAX, SPACE_OUTSIDE_TEXT],
    },
  },
  {
    files: ["components/**/{Touchable,GestureButton}.tsx"],
    rules: { "no-restricted-imports": "off" },
  },
]);
