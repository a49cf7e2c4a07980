/** React Native's FormData reads a file from its { uri, name, type }. */
export const formPart = async ({ uri, name, type }) => ({ uri, name, type });
