module.exports = () => globalThis.sampleServer.close();
