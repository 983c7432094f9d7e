<!doctype html>
<meta charset="utf-8" />
<title>Frischweg</title>
<script>
  opener.postMessage({ signInResultUrl: location.href }, location.origin);
</script>
