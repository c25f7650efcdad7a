package com.claspvault.extensions.core

import java.io.File
import kotlin.system.exitProcess

private var passedCount = 0
private var failedCount = 0

fun test(
    name: String,
    body: () -> Unit,
) {
    try {
        body()
        passedCount++
    } catch (failure: Throwable) {
        failedCount++
        println("FAIL $name: $failure")
    }
}

fun <T> assertEquals(
    expected: T,
    actual: T,
) {
    if (expected != actual) throw AssertionError("expected $expected, actual $actual")
}

/** The argument is the directory that test/support/writeSnapshotFixtures.ts wrote. */
fun main(arguments: Array<String>) {
    val fixtures = Fixtures(File(arguments.single()))
    testSnapshotReader(fixtures)
    testHostMatching(fixtures)
    testWidgetGeometry(fixtures)
    testFieldClassifier()
    testLoginForm()
    testBrowserTrust()
    testAppLinks()
    testLoginSearch()

    println("$passedCount passed, $failedCount failed")
    exitProcess(if (failedCount == 0) 0 else 1)
}
