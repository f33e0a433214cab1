// The colors of the map picture on the Welcome screen.

export const welcomeColors = {
  light: {
    land: '#F0EEE7',
    street: '#FFFFFF',
    mountain: '#E2E6D5',
    water: '#CFE1EE',
    casing: '#FFFFFF',
  },
  dark: {
    land: '#171B24',
    street: '#29303F',
    mountain: '#19251F',
    water: '#172C42',
    casing: '#0B0E14',
  },
};
