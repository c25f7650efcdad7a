package com.claspvault.extensions.core

import com.google.gson.JsonElement
import com.google.gson.JsonParser
import java.io.File

/** Snapshots that the app's TypeScript wrote. */
class Fixtures(
    private val directory: File,
) {
    val widgetKey = readBytes("widgets.key")
    val sealedWidgets = readBytes("widgets.snapshot")
    val autofillKey = readBytes("autofill.key")
    val sealedLogins = readBytes("autofill.snapshot")

    val widgets by lazy { checkNotNull(SnapshotReader.readWidgets(widgetKey, sealedWidgets)) { "widgets.snapshot failed authentication" } }
    val logins by lazy { checkNotNull(SnapshotReader.readLogins(autofillKey, sealedLogins)) { "autofill.snapshot failed authentication" } }

    fun readJson(name: String): JsonElement = JsonParser.parseString(File(directory, name).readText())

    private fun readBytes(name: String) = File(directory, name).readBytes()
}

fun buildLogin(
    title: String = "Mail",
    username: String = "alex",
    password: String = "secret",
    host: String = "example.com",
) = Login(title, title, username, title.take(1), CardColors(0, 0, 0), username, password, listOf(HostRule(host, true)))
