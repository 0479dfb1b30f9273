import { RECORD, page, path } from './http';

export const masterCalls = (http) => ({
  listItems: (filters) => http.get('/items', page(filters)),
  getItem: (id) => http.get(path`/items/${id}`, RECORD),
  createItem: (item) => http.post('/items', item, RECORD),
  updateItem: (id, changes) => http.put(path`/items/${id}`, changes, RECORD),
  listLocations: (filters) => http.get('/locations', page(filters)),
  getLocation: (id) => http.get(path`/locations/${id}`, RECORD),
  createLocation: (location) => http.post('/locations', location, RECORD),
  updateLocation: (id, changes) => http.put(path`/locations/${id}`, changes, RECORD),
  listUsers: (filters) => http.get('/users', page(filters)),
  getUser: (id) => http.get(path`/users/${id}`, RECORD),
  createUser: (user) => http.post('/users', user, RECORD),
  updateUser: (id, changes) => http.put(path`/users/${id}`, changes, RECORD),
});
