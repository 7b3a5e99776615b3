# Runs commands side by side. Each one's output is printed whole when it ends.

logs=$(mktemp -d)
touch "$logs/results"
trap 'wait; rm -r "$logs"' EXIT
at_once=$(nproc)

# What the summary repeats from Vitest, Jest and Playwright: totals, and the names of failed tests.
totals='^ *(Test Files |Tests |Test Suites:|Tests:|[0-9]+ (passed|failed|flaky|skipped))'
failed_tests='^( FAIL |  ● |    (\[[a-z]+\] › )?e2e/.* › )'

# Runs a command and waits for it.
step() {
  local log began=$SECONDS result=passed
  log=$(mktemp "$logs/XXXXXX.log")
  "$@" >"$log" 2>&1 || result=FAILED
  {
    flock 9
    printf '\n== %s (%s, at %d s)\n' "$*" "$result" "$SECONDS"
    cat "$log"
    printf '%s in %3d s: %s\n' "$result" $((SECONDS - began)) "$*" >&9
    grep -E "$totals|$failed_tests" "$log" >>"$logs/totals" || true
  } 9>>"$logs/results"
  [[ $result == passed ]]
}

# Runs a command in the background, as soon as there is room for it.
started=()
start() {
  while (($(jobs -rp | wc -l) >= at_once)); do sleep 0.5; done
  step "$@" &
  started+=($!)
}

# Waits for all, sums them up, and fails if any did.
finish() {
  local failures=0
  for job in "${started[@]}"; do wait "$job" || failures=$((failures + 1)); done
  printf '\n== Summary\n'
  cat "$logs/results" "$logs/totals"
  if ((failures)); then
    printf '%d of the checks failed.\n' "$failures"
    exit 1
  fi
  printf 'All checks passed in %d s.\n' "$SECONDS"
}
