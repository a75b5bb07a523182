package tacit.engine

/** Does what host.cpp does, through the Android app's binding. */
fun main(arguments: Array<String>) {
    val output = System.out.bufferedWriter(Charsets.UTF_8)
    WalletCore(arguments[0]) { json -> output.append(json).append("\n").flush() }.use { core ->
        System.`in`.bufferedReader(Charsets.UTF_8).forEachLine(core::send)
    }
}
