import { readFile } from 'node:fs/promises';
import { create, fromBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  type ModelProto,
  type NodeProto,
  type TensorProto,
} from 'onnx-buf';

export type GraphNode = NodeProto;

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

/** An ONNX model open for editing. Values are named by strings, and nodes are kept in no particular order. */
export class Graph {
  readonly constants = new Map<string, TensorProto>();
  private readonly producers = new Map<string, GraphNode>();

  constructor(readonly model: ModelProto) {
    for (const tensor of model.graph?.initializer ?? []) this.constants.set(tensor.name, tensor);
    for (const node of model.graph?.node ?? []) {
      const tensor = node.opType === 'Constant' ? node.attribute[0]?.t : undefined;
      for (const name of node.output.filter(Boolean)) {
        if (tensor) this.constants.set(name, { ...tensor, name });
        else this.producers.set(name, node);
      }
    }
  }

  static async read(path: string): Promise<Graph> {
    return new Graph(fromBinary(ModelProtoSchema, await readFile(path)));
  }

  /** The node that computes a value, if it is of this type. */
  producer(value: string | undefined, opType: string): GraphNode | undefined {
    const node = this.producers.get(value ?? '');
    return node?.opType === opType ? node : undefined;
  }

  /** The nodes that compute `values` from `given`, in an order in which they can run. */
  nodesFor(values: string[], given: Iterable<string> = []): GraphNode[] {
    const known = new Set(given);
    const ordered = new Set<GraphNode>();
    const stack = [...values];
    for (let value = stack.at(-1); value !== undefined; value = stack.at(-1)) {
      const node = known.has(value) ? undefined : this.producers.get(value);
      const missing = node?.input.filter((input) => !known.has(input)) ?? [];
      stack.push(...missing.reverse());
      if (missing.length > 0) continue;
      if (node) ordered.add(node);
      known.add(value);
      stack.pop();
    }
    return [...ordered];
  }

  /** Adds a node and returns its output. */
  add(opType: string, input: string[], attributes: Record<string, number | number[]> = {}): string {
    const name = this.newName();
    const attribute = Object.entries(attributes).map(([key, value]) =>
      Array.isArray(value)
        ? { name: key, type: AttributeType.INTS, ints: value.map(BigInt) }
        : { name: key, type: AttributeType.INT, i: BigInt(value) },
    );
    this.producers.set(name, create(NodeProtoSchema, { opType, name, input, output: [name], attribute }));
    return name;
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

  reshape(value: string, shape: number[]): string {
    return this.add('Reshape', [value, this.integers(shape)]);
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
    return `rewritten_${this.producers.size + this.constants.size}`;
  }
}
