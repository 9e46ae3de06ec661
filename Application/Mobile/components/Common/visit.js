/** Opens a screen, and resolves when the user is back on this one. */
export const visit = (navigation, screen, params) =>
  new Promise(resolve => {
    const stop = navigation.addListener('focus', () => resolve(stop()));
    navigation.navigate(screen, params);
  });
