const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * With a cold cache, every worker that begins on one system compiles the same React Native. Starting
 * the two systems side by side leaves less of that to be done twice.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const firstOnIos = sorted.find(
      ({ path, context }) =>
        context.config.displayName.name === 'iOS' && path.includes('acceptance'),
    );
    return firstOnIos ? [firstOnIos, ...sorted.filter((test) => test !== firstOnIos)] : sorted;
  }
};
