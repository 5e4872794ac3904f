{% macro emblem(icon, tone) %}
<svg class="emblem {{ tone }}" viewBox="-104 -104 208 208" aria-hidden="true">
    <circle r="97" opacity="0.35"/>
    <circle r="86" opacity="0.3" stroke-width="5" pathLength="600" stroke-dasharray="1 9"/>
    {%- for index in 0..8 %}
    <path class="diamond" d="M0 -102L5 -97L0 -92L-5 -97Z" transform="rotate({{ index * 45 }}) rotate(-{{ index * 45 }} 0 -97)"/>
    {%- endfor %}
    <path class="shield" d="M0 -48C11 -42 24 -41 37 -41V0C37 24 20 39 0 48C-20 39 -37 24 -37 0V-41C-24 -41 -11 -42 0 -48Z"/>
    <path opacity="0.5" d="M0 -42C10 -37 21 -36 32 -36V0C32 21 17 34 0 42C-17 34 -32 21 -32 0V-36C-21 -36 -10 -37 0 -42Z"/>
    <use href="/assets/icons.svg#{{ icon }}" x="-17" y="-19" width="34" height="34"/>
</svg>
{% endmacro %}
