/** The layers of `src` that each layer may import, besides itself. */
const ALLOWED_LAYERS = {
  app: ['features'],
  features: ['widgets', 'ui', 'live', 'storage', 'ports', 'core'],
  widgets: ['ui', 'live', 'storage', 'ports', 'core'],
  ui: ['core'],
  live: ['storage', 'ports', 'core'],
  storage: ['ports', 'core'],
  platform: ['ports', 'core'],
  ports: ['core'],
  core: [],
};

const TEST_FILE = '\\.test\\.tsx?$';

const layerRules = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/`, pathNot: TEST_FILE },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
}));

const otherRules = [
  {
    name: 'features-are-independent',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'production-has-no-stand-ins',
    from: { path: '^(src/|index\\.ts)', pathNot: TEST_FILE },
    to: { path: '^(dev|test|bench|scripts)/' },
  },
  {
    name: 'core-is-pure',
    from: { path: '^src/core/', pathNot: TEST_FILE },
    to: { pathNot: '^(src/core|node_modules/(tonal|valibot|date-fns|d3-scale))/' },
  },
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
];

module.exports = {
  forbidden: [...layerRules, ...otherRules].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev|test/app)/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
