/** react-native-maps has no map for the browser, and importing it breaks the web bundle. */
export const GoogleMap = () => null;
