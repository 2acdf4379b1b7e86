import { floatAttribute, type Graph, intAttribute, type Node, type Weights } from './Graph.ts';

const SCALE_AND_SHIFT = ['Mul', 'Add'];
const HARD_SWISH = ['Add', 'Clip', 'Mul', 'Div'];
const TRACE = 1e-9;

type Layer = [kernel: Weights, bias: Weights];

/**
 * Both networks follow each convolution with eight passes of simple arithmetic, which take longer
 * than the convolutions do. These edits give the same numbers in far fewer passes.
 */
export function streamline(graph: Graph): void {
  takeGreyInput(graph);
  for (const conv of graph.all('Conv')) {
    dropTraces(graph, conv);
    const run = graph.after(conv, [...SCALE_AND_SHIFT, ...HARD_SWISH, ...SCALE_AND_SHIFT]);
    foldBackwards(graph, conv);
    if (!run) continue;
    const product = shortenHardSwish(graph, conv);
    foldForwards(graph, product, graph.weightsOf(conv)[0]!.dims[0]!);
  }
}

/** Three equal colour planes weigh the same as one plane under the sum of their kernels. */
function takeGreyInput(graph: Graph): void {
  const conv = graph.all('Conv')[0]!;
  const { dims, values } = graph.weightsOf(conv)[0]!;
  const [filters, planes, rows, columns] = dims as [number, number, number, number];
  const area = rows * columns;
  const summed = new Float32Array(filters * area);
  values.forEach((value, at) => {
    summed[Math.floor(at / (planes * area)) * area + (at % area)]! += value;
  });
  graph.setWeights(conv, [{ dims: [filters, 1, rows, columns], values: summed }]);
}

function scaleAndShiftAfter(graph: Graph, node: Node) {
  const run = graph.after(node, SCALE_AND_SHIFT);
  if (!run) return null;
  const [scale, shift] = run.map((step) => graph.weightsOf(step)[0]!.values[0]!);
  return { run, scale: scale!, shift: shift! };
}

const mapWeights = ({ dims, values }: Weights, change: (value: number, at: number) => number) => ({
  dims,
  values: values.map(change),
});

/** Training left some weights so near zero that a processor multiplies them very slowly. */
function dropTraces(graph: Graph, conv: Node): void {
  const round = (value: number) => (Math.abs(value) < TRACE ? 0 : value);
  graph.setWeights(
    conv,
    graph.weightsOf(conv).map((weights) => mapWeights(weights, round)),
  );
}

function foldBackwards(graph: Graph, conv: Node): void {
  const step = scaleAndShiftAfter(graph, conv);
  if (!step) return;
  const [kernel, bias] = graph.weightsOf(conv) as Layer;
  graph.setWeights(conv, [
    mapWeights(kernel, (value) => value * step.scale),
    mapWeights(bias, (value) => value * step.scale + step.shift),
  ]);
  graph.absorb(conv, step.run);
}

function shortenHardSwish(graph: Graph, conv: Node): Node {
  const run = graph.after(conv, HARD_SWISH)!;
  const gate = {
    opType: 'HardSigmoid',
    input: [...conv.output],
    output: [graph.newName()],
    attribute: [floatAttribute('alpha', 1 / 6), floatAttribute('beta', 0.5)],
  };
  const input = [...conv.output, ...gate.output];
  const product = { opType: 'Mul', input, output: run.at(-1)!.output, attribute: [] };
  graph.replace(run, [gate, product]);
  return product;
}

function foldForwards(graph: Graph, node: Node, channels: number): void {
  const { run, scale, shift } = scaleAndShiftAfter(graph, node)!;
  const users = graph.usersOf(run.at(-1)!);
  if (users.every((user) => isPointwise(graph, user))) {
    for (const user of users) foldIntoPointwise(graph, user, scale, shift);
    graph.absorb(node, run);
    return;
  }
  // A padded convolution can't take over the shift, since its border must stay zero. As a
  // convolution of its own, the step at least keeps the runtime's fast memory layout.
  const conv = {
    opType: 'Conv',
    input: [...node.output],
    output: run.at(-1)!.output,
    attribute: [intAttribute('group', channels)],
  };
  graph.setWeights(conv, [
    { dims: [channels, 1, 1, 1], values: new Float32Array(channels).fill(scale) },
    { dims: [channels], values: new Float32Array(channels).fill(shift) },
  ]);
  graph.replace(run, [conv]);
}

const isPointwise = (graph: Graph, node: Node): boolean =>
  node.opType === 'Conv' && graph.weightsOf(node)[0]!.dims.at(-1) === 1;

function foldIntoPointwise(graph: Graph, conv: Node, scale: number, shift: number): void {
  const [kernel, bias] = graph.weightsOf(conv) as Layer;
  const inputs = kernel.dims[1]!;
  const sumOfFilter = (filter: number) =>
    kernel.values.subarray(filter * inputs, (filter + 1) * inputs).reduce((a, b) => a + b);
  graph.setWeights(conv, [
    mapWeights(kernel, (value) => value * scale),
    mapWeights(bias, (value, filter) => value + shift * sumOfFilter(filter)),
  ]);
}
