/** Opens a tab from any screen, closing whatever covers the tab bar. */
export const openTab = (navigation, screen, params) => navigation.navigate('Tabs', { screen, params }, { pop: true });

export const openProjects = (navigation) => openTab(navigation, 'ProjectsTab', { screen: 'Projects', pop: true });

export const openSiteMap = (navigation, params) =>
  openTab(navigation, 'ProjectsTab', { screen: 'SiteMap', params, initial: false, pop: true });
