/**
 * The stars and the atmosphere. MapLibre's own atmosphere marches rays through every pixel of the
 * screen; this draws one thin ring on the horizon.
 */
import range from 'lodash/range';
import type { CustomLayerInterface } from 'maplibre-gl';

import { seededRandom } from '@/core/random';

const STARS = 5000;
const RING_STEPS = 96;
/** The ring's edges, in radii of the horizon. */
const RING_EDGES = [0.8, 1.13];

// The horizon is the circle where a plane cuts the unit sphere. A vertex is a star's direction and
// brightness, or a place on the ring: its angle's cosine and sine, its radius, and a zero.
const VERTEX_SHADER = `#version 300 es
uniform mat4 matrix;
uniform vec4 horizon;
uniform float pixelRatio;
layout(location = 0) in vec4 vertex;
out float radius;
out float brightness;
void main() {
  vec3 up = normalize(horizon.xyz);
  float height = -horizon.w / length(horizon.xyz);
  float reach = sqrt(1.0 - height * height);
  radius = vertex.z;
  brightness = vertex.w;
  if (brightness > 0.0) {
    gl_Position = matrix * vec4(vertex.xyz, 0.0);
    bool hidden = dot(vertex.xyz, -up) > reach;
    gl_Position.z = hidden ? 2.0 * gl_Position.w : 0.0;
    gl_PointSize = (1.5 + 1.3 * brightness) * pixelRatio;
  } else {
    vec3 across = normalize(cross(up, abs(up.y) < 0.9 ? vec3(0, 1, 0) : vec3(1, 0, 0)));
    vec3 outward = across * vertex.x + cross(up, across) * vertex.y;
    gl_Position = matrix * vec4(up * height + outward * reach * radius, 1.0);
    gl_Position.z = 0.0;
  }
}`;

const FRAGMENT_SHADER = `#version 300 es
precision highp float;
in float radius;
in float brightness;
out vec4 color;
void main() {
  if (brightness > 0.0) {
    color = vec4(brightness * smoothstep(0.55, 0.2, length(gl_PointCoord - 0.5)));
  } else if (radius < 1.0) {
    float haze = (radius - ${RING_EDGES[0]}) / (1.0 - ${RING_EDGES[0]});
    color = vec4(0.36, 0.56, 0.95, 1.0) * 0.42 * haze * haze * haze;
  } else {
    float glow = (${RING_EDGES[1]} - radius) / (${RING_EDGES[1]} - 1.0);
    color = vec4(0.27, 0.52, 0.95, 1.0) * 0.8 * glow * glow;
  }
}`;

function vertices(): Float32Array {
  const random = seededRandom(1);
  const stars = range(STARS).flatMap(() => {
    const [height, angle] = [2 * random() - 1, 2 * Math.PI * random()];
    const reach = Math.sqrt(1 - height ** 2);
    return [reach * Math.cos(angle), height, reach * Math.sin(angle), 0.2 + 0.8 * random() ** 3];
  });
  const ring = range(RING_STEPS + 1).flatMap((step) => {
    const angle = (2 * Math.PI * step) / RING_STEPS;
    return RING_EDGES.flatMap((radius) => [Math.cos(angle), Math.sin(angle), radius, 0]);
  });
  return new Float32Array([...stars, ...ring]);
}

function compile(gl: WebGL2RenderingContext): WebGLProgram {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ] as const) {
    const shader = gl.createShader(type);
    if (!shader) continue;
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  return program;
}

export function createSpaceLayer(): CustomLayerInterface {
  let program: WebGLProgram;
  let mesh: WebGLVertexArrayObject;
  return {
    id: 'space',
    type: 'custom',

    onAdd(_, gl) {
      program = compile(gl);
      mesh = gl.createVertexArray();
      gl.bindVertexArray(mesh);
      gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
      gl.bufferData(gl.ARRAY_BUFFER, vertices(), gl.STATIC_DRAW);
      gl.enableVertexAttribArray(0);
      gl.vertexAttribPointer(0, 4, gl.FLOAT, false, 0, 0);
      gl.bindVertexArray(null);
    },

    render(gl, { defaultProjectionData: { mainMatrix, clippingPlane, projectionTransition } }) {
      if (projectionTransition < 1) return;
      gl.useProgram(program);
      gl.uniformMatrix4fv(
        gl.getUniformLocation(program, 'matrix'),
        false,
        new Float32Array(mainMatrix),
      );
      gl.uniform4fv(gl.getUniformLocation(program, 'horizon'), clippingPlane);
      gl.uniform1f(gl.getUniformLocation(program, 'pixelRatio'), devicePixelRatio);
      gl.bindVertexArray(mesh);
      gl.drawArrays(gl.POINTS, 0, STARS);
      gl.drawArrays(gl.TRIANGLE_STRIP, STARS, RING_EDGES.length * (RING_STEPS + 1));
      gl.bindVertexArray(null);
    },
  };
}
