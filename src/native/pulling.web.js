// react-native-web has no pull to refresh. Its RefreshControl is only one more view to draw.
export const pullsToRefresh = false;
