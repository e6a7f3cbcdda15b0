const { default: Sequencer } = require('@jest/test-sequencer');

const isOn = (system) => (test) => test.context.config.displayName.name === system;
const drawsScreens = (test) => !test.path.includes('/phone/src/');

/**
 * With a cold cache, workers that begin together on one system all compile the same app. So one
 * begins on each system, while the others take the device tests, which load little of it.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const ofScreens = sorted.filter(drawsScreens);
    const ofDevice = sorted.filter((test) => !drawsScreens(test));
    const firsts = [ofScreens.find(isOn('iOS')), ofScreens.find(isOn('Android'))].filter(Boolean);
    const others = ofScreens.filter((test) => !firsts.includes(test));
    return [...firsts, ...ofDevice, ...others];
  }
};
