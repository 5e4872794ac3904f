<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="0.62" android:scaleY="0.62">
        <path
            android:fillColor="#F0CE86"
            android:pathData="M512 96L556 186L526 222V250H498V222L468 186Z" />
        <path
            android:fillColor="#CF9F4A"
            android:pathData="M512 96L556 186L526 222V250H512Z" />
        <path
            android:fillColor="#B98638"
            android:pathData="M172 258L206 228L226 245H798L818 228L852 258L818 288L798 271H226L206 288Z" />
        <path
            android:fillColor="#F0CE86"
            android:pathData="M262 232H334V292H262ZM398 232H470V292H398Z" />
        <path
            android:fillColor="#D6A64F"
            android:pathData="M554 232H626V292H554ZM690 232H762V292H690Z" />
        <path
            android:fillColor="#F0CE86"
            android:pathData="M262 290H762V900L512 780L262 900Z" />
        <path
            android:fillColor="#D6A64F"
            android:pathData="M512 290H762V900L512 780Z" />
        <path
            android:pathData="M290 320V855L512 749L734 855V320Z"
            android:strokeAlpha="0.55"
            android:strokeColor="#1C1407"
            android:strokeWidth="7" />
        <path
            android:fillColor="#1C1407"
            android:pathData="M324 384H434L415 408L458 552L512 364L566 552L609 408L590 384H700L677 410L577 694H565L512 536L459 694H447L347 410Z" />
    </group>
</vector>
