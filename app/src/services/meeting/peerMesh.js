import { openPeerConnection } from './peerConnection';

/** Keeps one connection to each other peer, and writes their streams and states to `store`. */
export function createPeerMesh({ ownPeerId, iceServers, localStream, store }) {
  const connectionsByPeerId = new Map();

  /** `peerIds` are in join order. Of each pair, the peer who joined later makes the offer. */
  function syncPeers(peerIds) {
    for (const [peerId, connection] of connectionsByPeerId) {
      if (peerIds.includes(peerId)) continue;
      connection.close();
      connectionsByPeerId.delete(peerId);
    }
    peerIds.forEach((peerId, index) => {
      if (peerId === ownPeerId || connectionsByPeerId.has(peerId)) return;
      connectionsByPeerId.set(peerId, connectPeer(peerId, index < peerIds.indexOf(ownPeerId)));
    });
  }

  function connectPeer(peerId, isOfferer) {
    const setPeerValue = (name, value) =>
      store.setState((state) => ({ [name]: { ...state[name], [peerId]: value } }));
    return openPeerConnection({
      peerId,
      isOfferer,
      iceServers,
      localStream,
      onStream: (stream) => setPeerValue('remoteStreams', stream),
      onStateChange: (connectionState) => setPeerValue('connectionStates', connectionState),
    });
  }

  return {
    syncPeers,
    receiveSignal(signal) {
      if (signal.toPeerId !== ownPeerId) return;
      connectionsByPeerId.get(signal.fromPeerId)?.receiveSignal(signal);
    },
    close: () => syncPeers([]),
  };
}
