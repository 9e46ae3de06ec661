/** Where the preview's phone stands, and its sample spots lie: the default city's centre. */
export const HOME_POSITION = {lat: -34.9055, lng: -56.1851};
