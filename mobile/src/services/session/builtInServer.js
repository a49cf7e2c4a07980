export const builtInServer = () => process.env.EXPO_PUBLIC_SERVER_URL ?? '';
