/** Muted, so that pins and routes stand out. */
export const MAP_COLORS = {
  light: {
    land: '#F3F2EE',
    water: '#B9DAEA',
    park: '#D3E8CA',
    plaza: '#FAF8F3',
    building: '#E7E5DF',
    buildingEdge: '#D6D3CB',
    street: '#FFFFFF',
    streetEdge: '#D9D7D1',
    mainStreet: '#FFF6DC',
    mainStreetEdge: '#E3D5AE',
    path: '#BDB7AA',
    railway: '#A9AFB8',
    label: '#565E68',
    parkLabel: '#41693A',
    waterLabel: '#35667F',
  },
  dark: {
    land: '#1B2025',
    water: '#10293A',
    park: '#1B2F26',
    plaza: '#242A31',
    building: '#262C33',
    buildingEdge: '#2F363E',
    street: '#363E47',
    streetEdge: '#171B1F',
    mainStreet: '#4A525B',
    mainStreetEdge: '#171B1F',
    path: '#59636E',
    railway: '#5A636E',
    label: '#B4BDC7',
    parkLabel: '#8FBF9B',
    waterLabel: '#82B2CE',
  },
};

export type MapColors = typeof MAP_COLORS.light;
