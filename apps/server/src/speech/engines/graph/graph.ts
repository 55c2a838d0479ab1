import { readFile } from 'node:fs/promises';
import { create, fromBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  ValueInfoProtoSchema,
  type ModelProto,
  type NodeProto,
  type TensorProto,
  type ValueInfoProto,
} from 'onnx-buf';

export type GraphNode = NodeProto;

/** The domain of the operators that ONNX Runtime adds to the standard ones. */
export const RUNTIME_DOMAIN = 'com.microsoft';

/** Nodes of these types, each left by the input with this index. */
type Path = [opType: string, input: number][];

/** Throws where a model is not built as a rewrite expects, in which case it is run as it is. */
export function expected<Found>(found: Found | undefined, what: string): Found {
  if (found === undefined) throw new Error(`The model has no ${what}`);
  return found;
}

export function inputOf(node: GraphNode, index = 0): string {
  return expected(node.input[index], `input ${index} of ${node.name}`);
}

export function outputOf(node: GraphNode): string {
  return expected(node.output[0], `output of ${node.name}`);
}

export function integerAttribute(node: GraphNode, name: string): number[] {
  const attribute = node.attribute.find((candidate) => candidate.name === name);
  return (attribute?.type === AttributeType.INT ? [attribute.i] : (attribute?.ints ?? [])).map(Number);
}

export function describeValue(name: string, shape?: (number | 'any')[], elemType = DataType.FLOAT): ValueInfoProto {
  const dim = shape?.map((size) =>
    size === 'any' ? {} : { value: { case: 'dimValue' as const, value: BigInt(size) } },
  );
  const tensor = { elemType, shape: dim && { dim } };
  return create(ValueInfoProtoSchema, { name, type: { value: { case: 'tensorType', value: tensor } } });
}

/** A node's inputs, and what the body of a loop takes from outside itself. */
export function valuesReadBy(node: GraphNode): string[] {
  const body = node.attribute.find(({ g }) => g)?.g;
  if (!body) return node.input;
  const own = new Set([...body.input.map(({ name }) => name), ...body.node.flatMap(({ output }) => output)]);
  return [...node.input, ...body.node.flatMap(valuesReadBy).filter((value) => !own.has(value))];
}

/** An ONNX model open for editing. Values are named by strings, and nodes are kept in no particular order. */
export class Graph {
  readonly constants = new Map<string, TensorProto>();
  readonly inputs: ValueInfoProto[];
  private readonly producers = new Map<string, GraphNode>();
  private names: number;

  constructor(readonly model: ModelProto) {
    this.inputs = [...(model.graph?.input ?? [])];
    for (const tensor of model.graph?.initializer ?? []) this.constants.set(tensor.name, tensor);
    for (const node of model.graph?.node ?? []) {
      const tensor = node.opType === 'Constant' ? node.attribute[0]?.t : undefined;
      for (const name of node.output.filter(Boolean)) {
        if (tensor) this.constants.set(name, { ...tensor, name });
        else this.producers.set(name, node);
      }
    }
    this.names = this.producers.size + this.constants.size;
  }

  static async read(path: string): Promise<Graph> {
    return new Graph(fromBinary(ModelProtoSchema, await readFile(path)));
  }

  /** The node that computes a value, if it is of this type. */
  producer(value: string | undefined, opType: string): GraphNode | undefined {
    const node = this.producers.get(value ?? '');
    return node?.opType === opType ? node : undefined;
  }

  /** Follows a value back along a path, unless another type of node is in the way. */
  follow(value: string | undefined, ...path: Path): string | undefined {
    return path.reduce((at, [opType, input]) => this.producer(at, opType)?.input[input], value);
  }

  /** Follows a path that must be there. */
  trace(value: string, ...path: Path): string {
    return expected(this.follow(value, ...path), `${path.join(' ')} before ${value}`);
  }

  /** The nodes that compute `values` from `given`, in an order in which they can run. */
  nodesFor(values: string[], given: Iterable<string> = []): GraphNode[] {
    const known = new Set(given);
    const ordered = new Set<GraphNode>();
    const stack = [...values];
    for (let value = stack.at(-1); value !== undefined; value = stack.at(-1)) {
      const node = known.has(value) ? undefined : this.producers.get(value);
      const missing = node ? valuesReadBy(node).filter((input) => !known.has(input)) : [];
      stack.push(...missing.reverse());
      if (missing.length > 0) continue;
      if (node) ordered.add(node);
      known.add(value);
      stack.pop();
    }
    return [...ordered];
  }

  /** Gives the model one more input, which is a list of floats. */
  addInput(name: string): string {
    this.inputs.push(describeValue(name, ['any']));
    return name;
  }

  /** Adds a node and returns its output. */
  add(opType: string, input: string[], attributes: Record<string, number | number[]> = {}, domain = ''): string {
    const name = this.newName();
    const attribute = Object.entries(attributes).map(([key, value]) =>
      Array.isArray(value)
        ? { name: key, type: AttributeType.INTS, ints: value.map(BigInt) }
        : { name: key, type: AttributeType.INT, i: BigInt(value) },
    );
    this.producers.set(name, create(NodeProtoSchema, { opType, domain, name, input, output: [name], attribute }));
    return name;
  }

  /** Adds a loop over a list of integers. Each result of `step` is stacked along a new first axis. */
  scan<Results extends string[]>(integers: string, step: (integer: string) => [...Results]): Results {
    const integer = this.newName();
    const results = step(integer);
    const varying = new Set([integer]);
    const node = this.nodesFor(results).filter(
      (candidate) => candidate.input.some((value) => varying.has(value)) && varying.add(outputOf(candidate)),
    );
    const name = this.newName();
    const input = [describeValue(integer, [], DataType.INT64)];
    const body = { name, node, input, output: results.map((result) => describeValue(result)) };
    const loop = create(NodeProtoSchema, {
      opType: 'Scan',
      name,
      input: [integers],
      output: results.map(() => this.newName()),
      attribute: [
        { name: 'body', type: AttributeType.GRAPH, g: body },
        { name: 'num_scan_inputs', type: AttributeType.INT, i: 1n },
      ],
    });
    for (const output of loop.output) this.producers.set(output, loop);
    return loop.output as Results;
  }

  /** Puts new nodes between a value and everything that uses it. */
  intercept(value: string, through: (original: string) => string): void {
    const node = expected(this.producers.get(value), `node that computes ${value}`);
    const original = this.newName();
    node.output = node.output.map((name) => (name === value ? original : name));
    this.producers.set(original, node);
    this.name(through(original), value);
  }

  /** Makes a value known under `name` as well. */
  name(value: string, name: string): string {
    this.producers.set(name, create(NodeProtoSchema, { opType: 'Identity', input: [value], output: [name] }));
    return name;
  }

  /** Makes everything that used a node's output use `value`. */
  replace(node: GraphNode, value: string): void {
    this.name(value, outputOf(node));
  }

  floats(values: Float32Array | number[], shape: number[] = [values.length]): string {
    return this.addConstant(DataType.FLOAT, new Float32Array(values).buffer, shape);
  }

  integers(values: number[], shape: number[] = [values.length]): string {
    return this.addConstant(DataType.INT64, BigInt64Array.from(values, BigInt).buffer, shape);
  }

  integer(value: number): string {
    return this.integers([value], []);
  }

  reshape(value: string, shape: number[]): string {
    return this.add('Reshape', [value, this.integers(shape)]);
  }

  toFloats(value: string): string {
    return this.add('Cast', [value], { to: DataType.FLOAT });
  }

  floatsOf(value: string | undefined): { values: Float32Array; shape: number[] } | undefined {
    const tensor = this.constants.get(value ?? '');
    if (tensor?.dataType !== Number(DataType.FLOAT)) return undefined;
    const { floatData, rawData, dims } = tensor;
    const values =
      floatData.length > 0 ? Float32Array.from(floatData) : new Float32Array(new Uint8Array(rawData).buffer);
    return { values, shape: dims.map(Number) };
  }

  private addConstant(dataType: DataType, bytes: ArrayBuffer, shape: number[]): string {
    const name = this.newName();
    this.constants.set(
      name,
      create(TensorProtoSchema, { name, dataType, dims: shape.map(BigInt), rawData: new Uint8Array(bytes) }),
    );
    return name;
  }

  private newName(): string {
    return `rewritten_${this.names++}`;
  }
}
