package com.claspvault.extensions.core

import com.google.gson.GsonBuilder
import com.google.gson.JsonSerializer

private val SCAN_VIEW_FIELDS = setOf("format", "content")

private fun formatColor(color: Int) = "#%08X".format(color).replaceFirst("#FF", "#")

private val colorsSerializer =
    JsonSerializer<CardColors> { (start, end, text), _, context ->
        context.serialize(mapOf("start" to formatColor(start), "end" to formatColor(end), "text" to formatColor(text)))
    }

/** Writes parsed models back in the snapshot's format, so that a comparison covers every field. */
private val gson = GsonBuilder().serializeNulls().registerTypeAdapter(CardColors::class.java, colorsSerializer).create()

fun testSnapshotReader(fixtures: Fixtures) {
    test("reads every field that a widget draws") {
        val expected = fixtures.readJson("widgets.json").asJsonObject
        for (card in expected.getAsJsonArray("barcodeCards")) {
            card.asJsonObject.keySet().removeAll(SCAN_VIEW_FIELDS)
        }
        assertEquals(expected, gson.toJsonTree(fixtures.widgets))
    }

    test("reads every field of the AutoFill snapshot") {
        assertEquals(fixtures.readJson("autofill.json"), gson.toJsonTree(mapOf("logins" to fixtures.logins)))
    }

    test("rejects the wrong key") {
        assertEquals(null, SnapshotReader.readLogins(fixtures.widgetKey, fixtures.sealedLogins))
    }

    test("rejects a snapshot of the other kind") {
        assertEquals(null, SnapshotReader.readWidgets(fixtures.autofillKey, fixtures.sealedLogins))
    }

    for ((part, index) in mapOf("nonce" to 0, "ciphertext" to 12, "tag" to fixtures.sealedWidgets.lastIndex)) {
        test("rejects a changed $part") {
            val sealed = fixtures.sealedWidgets.copyOf()
            sealed[index]++
            assertEquals(null, SnapshotReader.readWidgets(fixtures.widgetKey, sealed))
        }
    }

    for (length in listOf(0, 27, 28, fixtures.sealedWidgets.size - 1)) {
        test("rejects a file truncated to $length bytes") {
            assertEquals(null, SnapshotReader.readWidgets(fixtures.widgetKey, fixtures.sealedWidgets.copyOf(length)))
        }
    }
}
