import { readFile } from 'node:fs/promises';
import type { Raster } from '../image/raster.ts';
import { Graph } from './Graph.ts';
import { streamline } from './streamline.ts';

export type Network = (input: Raster) => Promise<Raster>;

/** The runtime reads this setting as it loads, so nothing may import it any other way. */
export function importRuntime() {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}

export async function loadGraph(path: string): Promise<Graph> {
  const graph = new Graph(await readFile(path));
  streamline(graph);
  return graph;
}

/** One thread each: these networks are too small to share out, and run faster side by side. */
export async function startNetwork(graph: Graph): Promise<Network> {
  const { InferenceSession, Tensor } = await importRuntime();
  const session = await InferenceSession.create(graph.encode(), {
    intraOpNumThreads: 1,
    // The runtime would keep a memory plan for every size of input that it meets.
    enableMemPattern: false,
    logSeverityLevel: 3,
  });
  return async ({ width, height, values }) => {
    const outputs = await session.run({ x: new Tensor(values, [1, 1, height, width]) });
    const { dims, data } = outputs[session.outputNames[0]!]!;
    return { width: dims.at(-1)!, height: dims.at(-2)!, values: data as Float32Array };
  };
}
