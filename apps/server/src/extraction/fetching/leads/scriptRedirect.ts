import { unescape } from 'node:querystring';
import { parse, type AnyNode } from 'acorn';
import { attribute, textOf, type Element, type Page } from '../../page/dom';
import { resolveAddress } from '../resolveAddress';
import { baseOf, elementsNamed } from './markup';

const MAX_SCRIPT_LENGTH = 6000;
const locationProperty = /^((window|document|self|top|parent)\.)*location(\.href)?$/;
const locationMethod = /^((window|document|self|top|parent)\.)*location\.(replace|assign)$/;
/** On loading, or within ten seconds. */
const runsPromptly =
  /^((window|document)\.)?(onload\s*=|addEventListener\(\s*["'](load|DOMContentLoaded)|setTimeout\(.*,\s*(\d{1,4}|10000|\de3)\s*\)$)/s;

/** Reads a script, without running it, for a change of address that depends on no condition and no click. */
function targetOf(script: string): string | undefined {
  const variables = new Map<string, string | undefined>();
  const functions = new Map<string, AnyNode>();
  const sourceOf = ({ start, end }: AnyNode): string => script.slice(start, end);

  function valueOf(node: AnyNode | null | undefined): string | undefined {
    if (node?.type === 'Literal') return typeof node.value === 'string' ? node.value : undefined;
    if (node?.type === 'Identifier') return variables.get(node.name);
    if (node?.type === 'TemplateLiteral' && node.quasis.length === 1) return node.quasis[0]?.value.cooked ?? undefined;
    // A redirect often passes on the page's own query or fragment, which no article needs.
    if (node && /location\.(hash|search)$/.test(sourceOf(node)) && node.type === 'MemberExpression') return '';
    if (node?.type === 'CallExpression' && /^(decodeURI|unescape)/.test(sourceOf(node))) {
      const encoded = valueOf(node.arguments[0]);
      return encoded && unescape(encoded);
    }
    if (node?.type !== 'BinaryExpression' || node.operator !== '+') return undefined;
    const [left, right] = [valueOf(node.left), valueOf(node.right)];
    return left && right !== undefined ? (left + right).slice(0, MAX_SCRIPT_LENGTH) : undefined;
  }

  function targetsIn(node: AnyNode): (string | undefined)[] {
    switch (node.type) {
      case 'Program':
      case 'BlockStatement': {
        const exit = node.body.findIndex((line) => line.type === 'IfStatement' && /return|throw/.test(sourceOf(line)));
        return node.body.slice(0, exit < 0 ? undefined : exit).flatMap(targetsIn);
      }
      case 'TryStatement':
        return targetsIn(node.block);
      case 'ExpressionStatement':
        return targetsIn(node.expression);
      case 'SequenceExpression':
        return node.expressions.flatMap(targetsIn);
      case 'FunctionExpression':
      case 'ArrowFunctionExpression':
        return targetsIn(node.body);
      case 'FunctionDeclaration':
        functions.set(node.id?.name ?? '', node.body);
        return [];
      case 'Identifier': {
        const body = functions.get(node.name);
        // Each function is entered once, since it may call itself.
        return body && functions.delete(node.name) ? targetsIn(body) : [];
      }
      case 'VariableDeclaration':
        for (const { id, init } of node.declarations) variables.set(sourceOf(id), valueOf(init));
        return [];
      case 'AssignmentExpression':
        if (locationProperty.test(sourceOf(node.left))) return [valueOf(node.right)];
        return runsPromptly.test(sourceOf(node)) ? targetsIn(node.right) : [];
      case 'CallExpression':
        if (locationMethod.test(sourceOf(node.callee))) return [valueOf(node.arguments[0])];
        return runsPromptly.test(sourceOf(node)) ? node.arguments.flatMap(targetsIn) : targetsIn(node.callee);
      case 'Literal':
        // A timer also takes its code as a string.
        return [targetOf(valueOf(node) ?? '')];
      default:
        return [];
    }
  }

  if (script.length > MAX_SCRIPT_LENGTH || !script.includes('location')) return undefined;
  try {
    return targetsIn(parse(script, { ecmaVersion: 'latest' })).find(Boolean);
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

function isRun(script: Element): boolean {
  return attribute(script, 'nomodule') === undefined && /^$|javascript|module/i.test(attribute(script, 'type') ?? '');
}

export function findScriptRedirect(page: Page, url: string): string | undefined {
  const [onLoad = ''] = elementsNamed(page, 'body').map((body) => attribute(body, 'onload'));
  // The body's handler may call a function of any script.
  const scripts = ['', ...elementsNamed(page, 'script').filter(isRun).map(textOf)].map((code) => `${code}\n;${onLoad}`);
  return resolveAddress(scripts.map(targetOf).find(Boolean), baseOf(page, url));
}
