module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'api',
  hooks: true,
  tag: true,
  useUnknown: true,
  mergeReadWriteOnly: true,
  // Invalidation would erase the cache of closed screens; see src/store/revalidation.ts.
  endpointOverrides: [
    { pattern: (_name, { verb }) => verb !== 'get', invalidatesTags: [] },
  ],
};
