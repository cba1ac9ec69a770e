const entries = new Map();

export const ACCESSIBLE = {};

export const getGenericPassword = async ({ service }) =>
  entries.get(service) ?? false;

export const setGenericPassword = async (username, password, { service }) =>
  entries.set(service, { username, password });

export const resetGenericPassword = async ({ service }) =>
  entries.delete(service);
