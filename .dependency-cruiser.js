/** A feature may import only the features of earlier layers. */
const FEATURE_LAYERS = [
  ['system', 'auth', 'score', 'notifications', 'weather', 'soil'],
  ['prices', 'campaigns', 'benefits', 'fields'],
  ['activities', 'imagery', 'alerts', 'boundaries'],
  ['analysis'],
  ['zones'],
  ['record'],
  ['loans'],
  ['overview', 'profile', 'staff'],
];

const TEST_FILE = '\\.test\\.tsx?$|(^|/)test/';
const FEATURES = '^(app|server|backoffice)/src/features';

function forbid(name, from, to) {
  return { name, severity: 'error', from, to };
}

const featureLayerRules = FEATURE_LAYERS.map((layer, index) => {
  const allowedFeatures = ['$2', ...FEATURE_LAYERS.slice(0, index).flat()];
  return forbid(
    'feature-imports-only-earlier-layers',
    { path: `${FEATURES}/(${layer.join('|')})/`, pathNot: TEST_FILE },
    { path: `${FEATURES}/`, pathNot: `${FEATURES}/(${allowedFeatures.join('|')})/` },
  );
});

export default {
  forbidden: [
    forbid('no-unresolved-import', {}, { couldNotResolve: true }),
    forbid('no-cycle', {}, { circular: true }),
    forbid(
      'core-imports-no-workspace-or-framework',
      { path: '^core/', pathNot: TEST_FILE },
      { path: '^(app|server|backoffice|dev|test|bench)/|node_modules/(react|expo)' },
    ),
    forbid(
      'core-imports-no-node',
      { path: '^core/', pathNot: TEST_FILE },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'program-imports-only-itself-and-core',
      { path: '^(app|server|backoffice)/', pathNot: TEST_FILE },
      { path: '^(app|server|backoffice|dev|test|bench)/', pathNot: '^$1/' },
    ),
    forbid(
      'source-imports-no-test',
      { path: '^(core|app|server|backoffice|dev)/', pathNot: TEST_FILE },
      { path: `^(core|app|server|backoffice|dev)/.*(${TEST_FILE})|^test/` },
    ),
    forbid(
      'only-entry-points-import-device',
      { path: '^app/src/', pathNot: ['^app/src/device/', TEST_FILE] },
      { path: '^app/src/device/' },
    ),
    forbid(
      'only-entry-points-import-providers',
      { path: '^server/src/', pathNot: ['^server/src/(entry|providers)/', TEST_FILE] },
      { path: '^server/src/providers/' },
    ),
    forbid(
      'infrastructure-imports-no-feature',
      { path: '^(server/src/(raster|db|http|jobs)|app/src/(offline|ui))/', pathNot: TEST_FILE },
      { path: `${FEATURES}/` },
    ),
    forbid(
      'feature-has-a-layer',
      {},
      { path: `${FEATURES}/`, pathNot: `${FEATURES}/(${FEATURE_LAYERS.flat().join('|')})/` },
    ),
    ...featureLayerRules,
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|server|backoffice|dev/app)/(dist|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
