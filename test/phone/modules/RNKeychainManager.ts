const entries = new Map();

export const reset = () => entries.clear();

export default {
  getGenericPasswordForOptions: async ({ service }) =>
    entries.get(service) ?? false,
  async setGenericPasswordForOptions({ service }, username, password) {
    entries.set(service, { service, username, password });
    return { service };
  },
  async resetGenericPasswordForOptions({ service }) {
    entries.delete(service);
    return true;
  },
};
