import proto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = proto.onnx;

export interface Node {
  opType: string;
  input: string[];
  output: string[];
  attribute: onnx.IAttributeProto[];
}

export interface Weights {
  dims: number[];
  values: Float32Array;
}

export const intAttribute = (name: string, i: number): onnx.IAttributeProto => ({
  name,
  i,
  type: AttributeProto.AttributeType.INT,
});

export const intsAttribute = (name: string, ints: number[]): onnx.IAttributeProto => ({
  name,
  ints,
  type: AttributeProto.AttributeType.INTS,
});

export const floatAttribute = (name: string, f: number): onnx.IAttributeProto => ({
  name,
  f,
  type: AttributeProto.AttributeType.FLOAT,
});

/** An ONNX model that is open for editing. Its nodes stay in the order in which they run. */
export class Graph {
  nodes: Node[] = [];
  private readonly model: onnx.ModelProto;
  private readonly constants = new Map<string, onnx.ITensorProto>();
  private namesMade = 0;

  constructor(bytes: Uint8Array) {
    this.model = ModelProto.decode(bytes);
    for (const node of this.model.graph!.node as Node[]) {
      if (node.opType === 'Constant') this.constants.set(node.output[0]!, node.attribute[0]!.t!);
      else this.nodes.push(node);
    }
  }

  all(opType: string): Node[] {
    return this.nodes.filter((node) => node.opType === opType);
  }

  usersOf(node: Node): Node[] {
    return this.nodes.filter(({ input }) => input.includes(node.output[0]!));
  }

  /** The nodes that run straight after `node`, if they are of just these types. */
  after(node: Node, opTypes: string[]): Node[] | null {
    const start = this.nodes.indexOf(node) + 1;
    const run = this.nodes.slice(start, start + opTypes.length);
    return opTypes.every((opType, at) => run[at]?.opType === opType) ? run : null;
  }

  /** The node's constant inputs, in order. */
  weightsOf(node: Node): Weights[] {
    return node.input
      .flatMap((name) => this.constants.get(name) ?? [])
      .map(({ dims, rawData }) => ({
        dims: dims!.map(Number),
        values: new Float32Array(new Uint8Array(rawData!).buffer),
      }));
  }

  /** Replaces every input but the first. */
  setWeights(node: Node, weights: Weights[]): void {
    node.input.length = 1;
    for (const { dims, values } of weights) {
      const name = this.newName();
      const rawData = new Uint8Array(values.buffer);
      this.constants.set(name, { dims, rawData, dataType: TensorProto.DataType.FLOAT });
      node.input.push(name);
    }
  }

  newName(): string {
    return `edited_${this.namesMade++}`;
  }

  replace(run: Node[], replacement: Node[]): void {
    this.nodes.splice(this.nodes.indexOf(run[0]!), run.length, ...replacement);
  }

  /** Drops the nodes that follow `node`, which now does their work too. */
  absorb(node: Node, run: Node[]): void {
    node.output = run.at(-1)!.output;
    this.replace(run, []);
  }

  /** Leaves out whatever the output no longer depends on. */
  encode(): Uint8Array {
    const anyShape = ({ name }: onnx.IValueInfoProto) => ({
      name,
      type: { tensorType: { elemType: TensorProto.DataType.FLOAT } },
    });
    const { name, input, output } = this.model.graph!;
    const used = new Set(output!.map(({ name }) => name));
    const isUsed = (node: Node) => used.has(node.output[0]);
    for (const node of this.nodes.toReversed()) {
      if (isUsed(node)) node.input.forEach((name) => used.add(name));
    }
    const graph = {
      name,
      node: this.nodes.filter(isUsed),
      input: input!.map(anyShape),
      output: output!.map(anyShape),
      initializer: [...this.constants]
        .filter(([name]) => used.has(name))
        .map(([name, tensor]) => ({ ...tensor, name })),
    };
    return ModelProto.encode({ ...this.model, graph }).finish();
  }
}
