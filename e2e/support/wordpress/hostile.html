<p>Harmless opening.</p>
<script>
  top.breached = "script";
</script>
<img src="/missing.png" onerror="top.breached = 'onerror'" />
<svg onload="top.breached = 'svg'">
  <script>
    top.breached = "svg script";
  </script>
</svg>
<a href="javascript:top.breached='link'">Plain trap</a>
<a href=" JaVa&#9;Script:top.breached='link'">Disguised trap</a>
<p onclick="top.breached = 'onclick'" style="position: fixed; inset: 0; width: 5000px">Handler trap</p>
<iframe srcdoc="<script>top.breached = 'srcdoc'</script>"></iframe>
<iframe src="javascript:top.breached='frame'"></iframe>
<iframe src="https://outside.example/frame"></iframe>
<meta http-equiv="refresh" content="0;url=https://outside.example/" />
<base href="https://outside.example/" />
<link rel="stylesheet" href="https://outside.example/style.css" />
<style>
  body {
    display: none;
  }
</style>
<form action="https://outside.example/"><input autofocus onfocus="top.breached = 'focus'" /></form>
<noscript><p title="</noscript><img src=x onerror=top.breached='mutation'>"></p></noscript>
<p id="ReactNativeWebView">Harmless ending.</p>
