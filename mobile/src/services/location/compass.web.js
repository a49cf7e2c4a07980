// expo-location has no compass in a browser, and asking for one stops later position watches.
export const watchHeading = () => () => {};
